import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { hasCompletedSignIn } from '../../domain/hasCompletedSignIn';
import { useContainer } from '../../hooks/useContainer';
import type { ScreenProps } from '../../navigation/types';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { ProfileStep } from './ProfileStep';

/** The e-mail address, then the code, then a new account's name and consent. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const user = useStore(useContainer().session, state => state.user);
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<'email' | 'code' | 'profile'>(user ? 'profile' : 'email');
  const isComplete = hasCompletedSignIn(user);

  // Going back from the code leads to the address, not out of sign-in.
  usePreventRemove(step === 'code' && !user, () => setStep('email'));

  useEffect(() => {
    if (isComplete) {
      navigation.goBack();
    }
  }, [isComplete, navigation]);

  if (step === 'profile' && user) {
    return <ProfileStep initialName={user.displayName ?? ''} />;
  }
  if (step === 'code') {
    return (
      <CodeStep
        email={email}
        onChangeAddress={() => setStep('email')}
        onNewAccount={() => setStep('profile')}
      />
    );
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={address => {
        setEmail(address);
        setStep('code');
      }}
    />
  );
}
