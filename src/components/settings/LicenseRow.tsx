import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/content/ListRow';
import { Sheet } from '@/components/common/overlays/Sheet';
import { useOverlay } from '@/components/common/overlays/useOverlay';

interface License {
  packageName: string;
  fontName: string | null;
  licenseId: string;
  /** Empty if the package ships no license file. */
  text: string;
}

interface LicenseRowProps {
  license: License;
}

export function LicenseRow({
  license: { packageName, fontName, licenseId, text },
}: LicenseRowProps): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  const title = fontName ?? packageName;

  function openLicenseSheet(): void {
    openOverlay((closeOverlay) => (
      <Sheet title={title} onClose={closeOverlay}>
        <AppText variant="note" tone="muted" selectable>
          {text || t('about.licenseSummary', { licenseId })}
        </AppText>
      </Sheet>
    ));
  }

  return (
    <ListRow
      title={title}
      subtitle={fontName ? t('about.typeface') : licenseId}
      hasChevron
      onPress={openLicenseSheet}
    />
  );
}
