import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectMembers } from '../memberSelectors.js';

export function useMemberLabels() {
  const { t } = useTranslation();
  const members = useSelector(selectMembers);
  const findMember = (userId) => members.find(({ id }) => id === userId);

  return {
    /** The name of whoever created or completed something. */
    getAuthorName: (userId) => findMember(userId)?.name ?? t('household.formerPartner'),

    /** "Me", "Partner" or "Either", relative to the viewer. */
    getAssigneeLabel(assignee) {
      const member = findMember(assignee);
      if (!member) return t('household.either');
      return member.isMe ? t('household.me') : t('household.namedPartner', { name: member.name });
    },
  };
}
