import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useAction } from '../../hooks/useAction';
import { useContainer } from '../../hooks/useContainer';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { toApiError } from '../../services/api/ApiError';
import { sizes } from '../../theme';

const RESEND_DELAY_SECONDS = 45;

interface ResendCodeProps {
  email: string;
  onSent: () => void;
  onError: (message: string) => void;
}

/** Counts down from the last code that was sent, and then offers a new one. */
export function ResendCode({ email, onSent, onError }: ResendCodeProps): ReactElement {
  const { t } = useTranslation();
  const { account, clock } = useContainer();
  const [sentAt, setSentAt] = useState(() => clock.now().getTime());
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const [wasResent, setWasResent] = useState(false);

  useEffect(() => {
    // Timers pause while the resident is in the mail app, so each tick reads the clock.
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((clock.now().getTime() - sentAt) / 1000);
      setRemainingSeconds(Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds));
    }, 1000);
    return () => clearInterval(timer);
  }, [clock, sentAt]);

  const resend = useAction(async () => {
    try {
      await account.requestCode(email);
      setSentAt(clock.now().getTime());
      setRemainingSeconds(RESEND_DELAY_SECONDS);
      setWasResent(true);
      onSent();
    } catch (cause) {
      onError(getErrorMessage(t, toApiError(cause)));
    }
  });

  if (remainingSeconds === 0) {
    return (
      <TextButton label={t('auth.code.resend')} disabled={resend.isRunning} onPress={resend.run} />
    );
  }
  return (
    <>
      {wasResent && <Notice isAlert tone="green" icon="check" message={t('auth.code.resent')} />}
      <View style={styles.countdown}>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('auth.code.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
