import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';

const LINKS = [
  { route: 'Terms', label: 'Terms of use' },
  { route: 'Privacy', label: 'Privacy statement' },
] as const;

/** The links are separate controls, since links inside a caption are too small to tap. */
export function LegalConsent(): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="-mb-2 items-center">
      <AppText variant="caption" color="text" className="text-center">
        By signing in, you accept our terms and privacy statement.
      </AppText>
      <View className="-mt-1.5 flex-row flex-wrap justify-center">
        {LINKS.map(({ route, label }) => (
          <Touchable
            key={route}
            role="link"
            onPress={() => navigation.navigate(route)}
            className="min-h-11 justify-center px-3"
          >
            <AppText variant="label" color="accent" className="underline">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
