import { useState, type ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/Form/FormScreen';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { hasCompletedSignIn } from '../../domain/hasCompletedSignIn';
import { useAction } from '../../hooks/useAction';
import { useContainer } from '../../hooks/useContainer';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { isTemporary, toApiError } from '../../services/api/ApiError';
import { fonts } from '../../theme';
import { CodeInput } from './CodeInput';
import { ResendCode } from './ResendCode';
import { StepIntro } from './StepIntro';

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  onChangeAddress: () => void;
  onNewAccount: () => void;
}

export function CodeStep({ email, onChangeAddress, onNewAccount }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useContainer();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  const verification = useAction(async (enteredCode: string) => {
    if (enteredCode.length < CODE_LENGTH) {
      setError(t('auth.code.incomplete'));
      return;
    }
    try {
      if (!hasCompletedSignIn(await account.verifyCode(email, enteredCode))) {
        onNewAccount();
      }
    } catch (cause) {
      const failure = toApiError(cause);
      setError(getErrorMessage(t, failure));
      // A refused code is cleared, so that the next one can be typed or pasted at once.
      if (!isTemporary(failure)) {
        setCode('');
      }
    }
  });

  function changeCode(newCode: string): void {
    setCode(newCode);
    setError(undefined);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      verification.run(newCode);
    }
  }

  return (
    <FormScreen
      title={t('auth.title')}
      footer={
        <Button
          label={t('auth.code.submit')}
          isBusy={verification.isRunning}
          onPress={() => verification.run(code)}
        />
      }
    >
      <StepIntro icon="email-fast-outline" heading={t('auth.code.heading')}>
        <Trans
          i18nKey="auth.code.message"
          components={{ email: <Text style={styles.email}>{email}</Text> }}
        />
      </StepIntro>
      <CodeInput
        label={t('auth.code.label')}
        length={CODE_LENGTH}
        value={code}
        onChange={changeCode}
        error={error}
      />
      <View>
        <ResendCode email={email} onSent={() => changeCode('')} onError={setError} />
        <TextButton label={t('auth.code.changeAddress')} onPress={onChangeAddress} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  email: { fontFamily: fonts.bold },
});
