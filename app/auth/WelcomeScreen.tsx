import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppButton } from '@/components/buttons/AppButton';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createStylesHook } from '@/context/theme';
import { useKeptCopies } from '@/hooks/account/useKeptCopies';
import { continueAsGuest } from '@/services/account/session';
import { space } from '@/styles/tokens';

import { KeptCopyList } from './KeptCopyList';

const BENEFITS: [IconName, string][] = [
  ['calculate', 'Price a job on site, to the cent'],
  ['send', 'Send the PDF before you leave'],
  ['cloud-off', 'Works with no signal'],
];

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const { copies } = useKeptCopies();
  const navigation = useNavigation();
  return (
    <SafeAreaView edges={['top', 'bottom']} style={styles.screen}>
      <ScrollArea>
        <View style={styles.hero}>
          <Image source={require('@/assets/logo.png')} alt="" style={styles.logo} />
          <Column gap="xs">
            <AppText variant="amount" role="heading" align="center">
              Chalkbid
            </AppText>
            <AppText tone="muted" align="center">
              Jobs, estimates and tools for your trade
            </AppText>
          </Column>
          {copies.length === 0 && (
            <Column gap="md">
              {BENEFITS.map(([icon, text]) => (
                <Inline key={icon} gap="md">
                  <Icon name={icon} />
                  <AppText style={styles.benefit}>{text}</AppText>
                </Inline>
              ))}
            </Column>
          )}
        </View>
        <View style={styles.buttons}>
          <KeptCopyList />
          <AppButton label="Continue as guest" onPress={continueAsGuest} />
          <AppButton
            label="Sign in"
            variant="tinted"
            onPress={() => navigation.navigate('SignIn')}
          />
          <AppButton
            label="Create account"
            variant="link"
            onPress={() => navigation.navigate('CreateAccount')}
          />
        </View>
      </ScrollArea>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.card },
  hero: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: space.xxl,
  },
  logo: { width: 96, height: 96, alignSelf: 'center' },
  benefit: { flexShrink: 1 },
  buttons: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: space.sm },
}));
