import { getListenErrorCode, LOOPBACK_HOST } from './stack/network';

const DEFAULT_PORTS = {
  DEV_SERVER_PORT: 8090,
  DEV_RAVELRY_PORT: 8091,
  DEV_SMTP_PORT: 2525,
  DEV_METRO_PORT: 8081,
  DEV_PREVIEW_PORT: 8082,
};

type PortVariable = keyof typeof DEFAULT_PORTS;
type Environment = Record<string, string | undefined>;

export interface DevSettings {
  host: string;
  ports: Record<PortVariable, number>;
  usesFakeRavelry: boolean;
}

function readPort(environment: Environment, variableName: PortVariable): number {
  const value = environment[variableName];
  const port = Number(value || DEFAULT_PORTS[variableName]);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} must be a port from 1 to 65535, not "${value}".`);
  }
  return port;
}

export function readDevSettings(environment: Environment): DevSettings {
  const { DEV_HOST, RAVELRY_CLIENT_ID, RAVELRY_CLIENT_SECRET } = environment;
  if (Boolean(RAVELRY_CLIENT_ID) !== Boolean(RAVELRY_CLIENT_SECRET)) {
    throw new Error('Set both RAVELRY_CLIENT_ID and RAVELRY_CLIENT_SECRET, or neither.');
  }
  return {
    host: DEV_HOST || LOOPBACK_HOST,
    ports: {
      DEV_SERVER_PORT: readPort(environment, 'DEV_SERVER_PORT'),
      DEV_RAVELRY_PORT: readPort(environment, 'DEV_RAVELRY_PORT'),
      DEV_SMTP_PORT: readPort(environment, 'DEV_SMTP_PORT'),
      DEV_METRO_PORT: readPort(environment, 'DEV_METRO_PORT'),
      DEV_PREVIEW_PORT: readPort(environment, 'DEV_PREVIEW_PORT'),
    },
    usesFakeRavelry: !RAVELRY_CLIENT_ID,
  };
}

/** Throws an error that names the variable to change if a development server could not listen. */
export async function checkAddresses({ host, ports }: DevSettings): Promise<void> {
  const hostErrorCode = await getListenErrorCode(host, 0);
  if (hostErrorCode) {
    throw new Error(`DEV_HOST "${host}" is not an address of this computer (${hostErrorCode}).`);
  }
  for (const [variableName, port] of Object.entries(ports)) {
    const errorCode =
      (await getListenErrorCode(LOOPBACK_HOST, port)) ?? (await getListenErrorCode(host, port));
    if (errorCode) {
      throw new Error(
        `Port ${port} is unavailable (${errorCode}). Free it, or set ${variableName} in .env.`,
      );
    }
  }
}
