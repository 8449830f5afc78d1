import type { WaitingWork } from '@courier/client/session/session-state';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import logo from '../../../assets/logo.png';
import { Banner } from '../../ui/banner';
import { PinnedContent } from '../../ui/font-scale';
import { SubmitButton } from '../../ui/form/form';
import { ScreenFrame } from '../../ui/screen-frame';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { LanguageChips } from '../language/language-picker';
import { SignInFields, SignInForm } from './sign-in-form';

export function SignInScreen({ waitingWork }: { waitingWork: readonly WaitingWork[] }): ReactNode {
  const { t } = useLingui();
  return (
    <SignInForm>
      <ScreenFrame isHero footer={<SubmitButton label={t`Sign in`} />}>
        <PinnedContent>
          <Hero />
        </PinnedContent>
        {waitingWork.map((work) => (
          <WaitingWorkBanner key={work.userId} {...work} />
        ))}
        <SignInFields />
        <Text variant="detail" style={styles.hint}>
          {t`Forgot your password? Your supervisor can reset it.`}
        </Text>
        <View style={styles.languages}>
          <LanguageChips />
        </View>
      </ScreenFrame>
    </SignInForm>
  );
}

/** Scrolls with the content, so that it leaves room for the fields above the keyboard. */
function Hero(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <View style={[styles.hero, { backgroundColor: colors.hero }]}>
      <Image aria-hidden source={logo} style={styles.logo} />
      <Text role="heading" variant="figure" color={colors.onHero}>
        {t`Courier Ops`}
      </Text>
      <Text
        color={colors.onHeroSecondary}
      >{t`Receipts, pickups and deliveries, with or without a signal.`}</Text>
    </View>
  );
}

function WaitingWorkBanner({ userName, itemCount }: WaitingWork): ReactNode {
  const { t } = useLingui();
  const message = t({
    message: plural(itemCount, {
      one: `# unsent change is waiting on this phone until ${userName} signs in.`,
      other: `# unsent changes are waiting on this phone until ${userName} signs in.`,
    }),
  });
  return <Banner tone="waiting" icon="cloud-upload-outline" message={message} />;
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    marginTop: -SPACING.md,
    marginHorizontal: -SPACING.md,
    padding: SPACING.xl,
  },
  logo: { width: 72, height: 72, marginBottom: SPACING.xs },
  hint: { textAlign: 'center' },
  languages: { alignItems: 'center' },
});
