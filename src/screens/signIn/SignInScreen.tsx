import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { LegalConsent } from '@/components/legal/LegalConsent';
import { Mosaic } from '@/components/signIn/Mosaic';
import { DATA_USE_NOTICE, INDEPENDENCE_NOTICE } from '@/constants/notices';
import { useExitOnBack } from '@/hooks/signIn/useExitOnBack';
import { useSignIn } from '@/hooks/signIn/useSignIn';
import { useContentWidth } from '@/styles/layout';

/** The approximate heights, at the default text size, that the mosaic must leave free. */
const TEXT_HEIGHT = 430;
const NOTICE_HEIGHT = 80;
const MAX_MOSAIC_ROW_COUNT = 3;
/** Breaks the tagline after "projects," at the default text size. */
const TAGLINE_WIDTH = 264;

function useMosaicRowCount(hasNotice: boolean): number {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const rowHeight = useContentWidth() / 3 - 8;
  const reservedHeight = (TEXT_HEIGHT + (hasNotice ? NOTICE_HEIGHT : 0)) * fontScale;
  const rowCount = Math.floor((height - top - bottom - reservedHeight) / rowHeight);
  return Math.max(1, Math.min(rowCount, MAX_MOSAIC_ROW_COUNT));
}

export function SignInScreen(): ReactElement {
  const { isPending, notice, startSignIn } = useSignIn();
  const mosaicRowCount = useMosaicRowCount(notice !== null);
  const { top } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  useExitOnBack();

  return (
    <Screen header={<View style={{ height: top }} />}>
      <ScreenScrollView>
        <Mosaic rowCount={mosaicRowCount} />
        <View className="grow items-center justify-center gap-1.5 py-2">
          <AppText role="heading" variant="display">
            Woolwren
          </AppText>
          <AppText
            color="text-muted"
            className="text-center"
            style={{ maxWidth: TAGLINE_WIDTH * fontScale }}
          >
            Your patterns, stash and projects, right beside your needles.
          </AppText>
        </View>
        {notice && <Notice {...notice} />}
        <Button label="Sign in with community" isLoading={isPending} onPress={startSignIn} />
        <View className="gap-1.5 px-2">
          <AppText variant="caption" color="text" className="text-center">
            Uses your Ravelry account. {INDEPENDENCE_NOTICE}
          </AppText>
          <AppText variant="caption" className="text-center">
            {DATA_USE_NOTICE}
          </AppText>
          <LegalConsent />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
