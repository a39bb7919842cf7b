import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { List, ListRow } from '../../ui/List';
import { useCore } from '../context';
import { useRoutes } from '../routes';
import { SignOutConfirm } from './SignOutConfirm';

export const LeavingSection = observer(function LeavingSection() {
  const { account } = useCore();
  const navigation = useRoutes();
  const [signingOut, setSigningOut] = useState(false);

  return (
    <List>
      {account.standing === 'visiting' ? (
        <ListRow
          icon="log-out-outline"
          title="Close this diary"
          onPress={() => void account.endVisit()}
        />
      ) : (
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => setSigningOut(true)} />
      )}
      <ListRow
        urgent
        icon="trash-outline"
        title={account.standing === 'connected' ? 'Delete all data' : 'Erase from this phone'}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {signingOut && <SignOutConfirm onClose={() => setSigningOut(false)} />}
    </List>
  );
});
