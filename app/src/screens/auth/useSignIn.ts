import { useMutation } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { createSignInFlow } from '../../services/signIn';
import { useAuth } from '../../store/AuthContext';

interface SignIn {
  isSigningIn: boolean;
  startSignIn(): void;
}

/** Accepts the redirect from the browser's result, from a link event, or from the link that launched the app. */
export function useSignIn(apiUrl: string): SignIn {
  const device = useDevice();
  const { startSession } = useAuth();
  const [flow] = useState(() => createSignInFlow(apiUrl, device));

  const { mutate: handleUrl, isPending: isRedeeming } = useMutation({
    async mutationFn(url: string | null) {
      const session = url && (await flow.redeemRedirect(url));
      if (session) await startSession(session);
    },
  });
  const browserSession = useMutation({ mutationFn: flow.openSignInPage, onSuccess: (url) => handleUrl(url) });

  useEffect(() => {
    void Linking.getInitialURL().then((url) => url && handleUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [handleUrl]);

  return { isSigningIn: browserSession.isPending || isRedeeming, startSignIn: () => browserSession.mutate() };
}
