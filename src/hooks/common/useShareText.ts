import { useServices } from '@/services';

/** Returns a function that opens the share sheet. On iOS it resolves when the sheet has closed. */
export function useShareText(): (text: string) => Promise<void> {
  const { sharing, crashReporter } = useServices();
  return (text) => sharing.shareText(text).catch(crashReporter.reportError);
}
