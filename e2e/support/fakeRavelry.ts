/** Mirrors `Fault` in server/dev/fakeravelry/faults.go, which documents each field. */
export interface Fault {
  /** A route pattern such as "GET /patterns/{id}.json", a path, or "" for every route. */
  route: string;
  skip?: number;
  /** The number of calls to affect. Without it, the fault lasts until `clearFaults`. */
  count?: number;
  probability?: number;
  seed?: number;
  delayMilliseconds?: number;
  status?: number;
  retryAfterSeconds?: number;
  hang?: boolean;
  disconnect?: boolean;
  commitThenDisconnect?: boolean;
  commitThenHang?: boolean;
  refuseRefresh?: boolean;
}

export interface RecordedCall {
  method: string;
  path: string;
  query: Record<string, string[]>;
  body: string;
}

/** A client of the fake Ravelry's control endpoints. */
export class FakeRavelry {
  constructor(readonly url: string) {}

  /** Calls `POST /__control/{name}`, for example "expire-tokens", "consent" or "latency". */
  async sendControl<Result = unknown>(name: string, input: object = {}): Promise<Result> {
    const response = await fetch(`${this.url}/__control/${name}`, {
      method: 'POST',
      body: JSON.stringify(input),
    });
    if (!response.ok) {
      throw new Error(`/__control/${name} returned ${response.status}: ${await response.text()}`);
    }
    return (await response.json()) as Result;
  }

  async injectFault(fault: Fault): Promise<void> {
    await this.sendControl('faults', fault);
  }

  async clearFaults(): Promise<void> {
    await this.sendControl('clear-faults');
  }

  async listCalls(route: string): Promise<RecordedCall[]> {
    const { calls } = await this.sendControl<{ calls: RecordedCall[] }>('calls', { route });
    return calls;
  }

  async countCalls(route: string): Promise<number> {
    return (await this.listCalls(route)).length;
  }

  /** Restores the seed data and invalidates every token. */
  async reset(): Promise<void> {
    await this.sendControl('reset');
  }
}
