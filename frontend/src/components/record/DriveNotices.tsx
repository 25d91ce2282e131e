import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { dismissNotice, useDrive } from '../../recording';
import { Banner } from '../ui';

export function DriveNotices(): ReactElement {
  const t = useT();
  const isDiskFull = useDrive((drive) => drive.isDiskFull);
  const notice = useDrive((drive) => drive.notice);
  return (
    <>
      {isDiskFull && (
        <Banner tone="red" title={t('record.diskFull.title')} message={t('record.diskFull.message')} />
      )}
      {notice && (
        <Banner
          tone={notice === 'recovered' ? 'green' : 'amber'}
          message={t(`record.notice.${notice}`)}
          action={{ label: t('record.notice.dismiss'), onPress: dismissNotice }}
        />
      )}
    </>
  );
}
