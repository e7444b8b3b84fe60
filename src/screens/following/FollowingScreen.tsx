import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { CommunityDirectory } from '../../components/communities/CommunityDirectory';
import { AreaList } from '../../components/follows/AreaList';
import { useRefreshFollowing } from '../../hooks/following/useRefreshFollowing';
import { useOpenNewArea } from '../../hooks/follows/useOpenNewArea';
import { useSignInGate } from '../../hooks/useSignInGate';

export function FollowingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useSignInGate();
  const [section, setSection] = useState<'areas' | 'communities'>('areas');
  const openNewArea = useOpenNewArea();
  const openNewCommunity = (): void => requireSignIn(() => navigation.navigate('NewCommunity'));
  const isAreas = section === 'areas';

  return (
    <Screen
      header="tab"
      title={t('tabs.Following')}
      onRefresh={useRefreshFollowing()}
      trailing={
        <IconButton
          icon="plus"
          color="accent"
          label={t(isAreas ? 'follows.add' : 'communities.add')}
          onPress={isAreas ? openNewArea : openNewCommunity}
        />
      }
    >
      <SegmentedControl
        value={section}
        onChange={setSection}
        options={[
          { value: 'areas', label: t('follows.title') },
          { value: 'communities', label: t('communities.title') },
        ]}
      />
      {isAreas ? <AreaList /> : <CommunityDirectory onCreate={openNewCommunity} />}
    </Screen>
  );
}
