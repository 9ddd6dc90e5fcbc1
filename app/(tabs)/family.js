import QueryBoundary from '../../src/components/common/QueryBoundary';
import EmptyFamily from '../../src/components/family/EmptyFamily';
import FamilyList from '../../src/components/family/FamilyList';
import FamilyTabFrame from '../../src/components/family/FamilyTabFrame';
import { useFamilyMembers } from '../../src/hooks/useFamilyMembers';

export default function FamilyScreen() {
  const membersQuery = useFamilyMembers();

  return (
    <QueryBoundary query={membersQuery} Frame={FamilyTabFrame}>
      {(members) => (members.length === 0 ? <EmptyFamily /> : <FamilyList members={members} />)}
    </QueryBoundary>
  );
}
