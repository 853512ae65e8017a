import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { AppButton } from '@/components/buttons/AppButton';
import { TextButton } from '@/components/buttons/TextButton';
import { FailureScreen } from '@/components/layout/FailureScreen';
import { Screen } from '@/components/layout/Screen';
import { LoadingState } from '@/components/ui/LoadingState';
import { copyText } from '@/device/clipboard';
import { showToast } from '@/hooks/core/toast';
import { usePreview } from '@/hooks/estimates/usePreview';

import { PagesView } from './PagesView';

async function copyEmail(email: string): Promise<void> {
  await copyText(email);
  showToast('E-mail address copied');
}

export function PreviewScreen({ navigation, route }: ScreenProps<'EstimatePreview'>): ReactElement {
  const { estimateId, versionId } = route.params;
  const { preview, errorMessage, retryPreview, isSharing, sharePreview } = usePreview(
    estimateId,
    versionId,
  );
  const email = preview?.snapshot.document.job.customerEmail;

  async function shareAndClose(): Promise<void> {
    if (await sharePreview()) navigation.goBack();
  }

  if (errorMessage !== null) {
    return (
      <FailureScreen
        title="No preview"
        message={errorMessage}
        onRetry={retryPreview}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <Screen
      title={versionId ? 'Sent version' : 'Preview'}
      onBack={navigation.goBack}
      footer={
        preview && (
          <>
            {email ? (
              <TextButton
                icon="content-copy"
                label="Copy customer's e-mail address"
                onPress={() => copyEmail(email)}
              />
            ) : null}
            <AppButton
              label={versionId ? 'Share again' : 'Send'}
              icon="send"
              isBusy={isSharing}
              onPress={shareAndClose}
            />
          </>
        )
      }
    >
      {preview ? <PagesView html={preview.html} /> : <LoadingState />}
    </Screen>
  );
}
