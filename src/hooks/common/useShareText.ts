import { useServices } from '@/services';

/** Returns a function that opens the share sheet with a link or other text. */
export function useShareText(): (text: string) => void {
  const { sharing, crashReporter } = useServices();
  return (text) => void sharing.shareText(text).catch(crashReporter.reportError);
}
