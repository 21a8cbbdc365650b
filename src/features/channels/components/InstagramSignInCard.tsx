import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useStartInstagramAuthorizationMutation } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { GuideSteps } from '../../../components/GuideSteps';
import { showErrorToast } from '../../../components/Toast';
import { getErrorMessage } from '../../../i18n';
import { InstagramCodeForm } from './InstagramCodeForm';

/** The owner signs in through the browser, then enters the code that the browser shows. */
export function InstagramSignInCard({ title }: { title: string }) {
  const { t } = useTranslation('channels');
  const [startAuthorization, { isLoading, isSuccess, error, reset }] =
    useStartInstagramAuthorizationMutation();

  const handleSignIn = async () => {
    const { data } = await startAuthorization();
    if (data) {
      await Linking.openURL(data.authorizationUrl).catch(linkingError => {
        reset();
        showErrorToast(linkingError);
      });
    }
  };

  return (
    <Card title={title}>
      <GuideSteps steps={t('instagram.steps', { returnObjects: true })} />
      {error ? <Banner isInset tone="danger" message={getErrorMessage(error)} /> : null}
      {isSuccess && <InstagramCodeForm />}
      <Button
        variant={isSuccess ? 'secondary' : 'primary'}
        label={t(isSuccess ? 'instagram.signInAgain' : 'instagram.signIn')}
        icon="open-outline"
        isLoading={isLoading}
        onPress={handleSignIn}
      />
    </Card>
  );
}
