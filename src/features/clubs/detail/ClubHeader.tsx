import type { ReactElement } from 'react';

import type { Club } from '@/api/generated';
import { BackButton, Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { PhotoHeader } from '@/components/PhotoHeader';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { useOrigin } from '@/hooks/useOrigin';
import { useShareText } from '@/hooks/useShareText';
import { useShareUrl } from '@/hooks/useShareUrl';
import { getLocalized, t } from '@/i18n';
import { joinDetails } from '@/utils/text';

import { formatClubLocation, formatCourtCount } from '../clubText';
import { PhotoPager } from './PhotoPager';

function ShareButton({ club, isFloating }: { club: Club; isFloating?: boolean }): ReactElement {
  const shareText = useShareText();
  const message = t('clubs.shareMessage', {
    club: getLocalized(club, 'name'),
    city: getLocalized(club, 'city'),
    url: useShareUrl('clubs', club.id),
  });
  return (
    <IconButton
      icon="share-outline"
      label={t('common.share')}
      isFloating={isFloating}
      onPress={() => shareText(message)}
    />
  );
}

interface ClubHeaderProps {
  club: Club | undefined;
  /** Shows the club's name in place of its photos. */
  isCompact: boolean;
}

export function ClubHeader({ club, isCompact }: ClubHeaderProps): ReactElement {
  if (!club) return <Header title={t('clubs.club')} />;
  if (isCompact) {
    return <Header title={getLocalized(club, 'name')} end={<ShareButton club={club} />} />;
  }
  return (
    <PhotoHeader start={<BackButton isFloating />} end={<ShareButton club={club} isFloating />}>
      <PhotoPager urls={club.photoUrls} />
    </PhotoHeader>
  );
}

export function ClubTitle({ club, isLive }: { club: Club; isLive: boolean }): ReactElement {
  const { origin } = useOrigin();
  return (
    <Column>
      <Row justify="space-between">
        <Text role="heading" variant="title" isCompact numberOfLines={2}>
          {getLocalized(club, 'name')}
        </Text>
        {isLive && <StatusPill icon="radio-button-on" label={t('clubs.live')} />}
      </Row>
      <Text variant="detail" color="textMuted">
        {joinDetails(formatClubLocation(club, origin), formatCourtCount(club))}
      </Text>
    </Column>
  );
}
