import { useState } from 'react';
import { View } from 'react-native';

import { CrewMemberRow, TruckRow } from '@/components/fleet/ResourceRows';
import { AddButton } from '@/components/ui/AddButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type ResourceCollection, sortResources } from '@/domain/fleet/resources';
import type { CrewMember, Truck } from '@/domain/schemas/fleet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';

const COLLECTION_OPTIONS = [
  { value: 'crewMembers', label: 'Crew' },
  { value: 'trucks', label: 'Trucks' },
] as const;

const SECTIONS = {
  crewMembers: {
    formRoute: 'CrewMemberForm',
    newLabel: 'New crew member',
    addLabel: 'Add a crew member',
    emptyState: {
      icon: 'users',
      title: 'No crew yet',
      hint: 'Add the people you send on pickups.',
    },
  },
  trucks: {
    formRoute: 'TruckForm',
    newLabel: 'New truck',
    addLabel: 'Add a truck',
    emptyState: {
      icon: 'truck',
      title: 'No trucks yet',
      hint: 'Each truck gets a column on the schedule.',
    },
  },
} as const;

export function TeamScreen() {
  const navigation = useAppNavigation();
  const [collection, setCollection] = useState<ResourceCollection>('crewMembers');
  const resources = useDocumentValue<(Truck | CrewMember)[]>((document) => document[collection]);
  const { formRoute, newLabel, addLabel, emptyState } = SECTIONS[collection];
  const addResource = () => navigation.navigate(formRoute, {});

  return (
    <Screen title="Team & Trucks">
      <View className="px-5 pt-4">
        <SegmentedControl
          options={COLLECTION_OPTIONS}
          value={collection}
          onChange={setCollection}
        />
      </View>
      <RecordList
        key={collection}
        data={sortResources(resources)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'plate' in item ? <TruckRow truck={item} /> : <CrewMemberRow crewMember={item} />
        }
        ListEmptyComponent={
          <EmptyState
            {...emptyState}
            action={{ label: addLabel, icon: 'plus', onPress: addResource }}
          />
        }
      />
      <AddButton accessibilityLabel={newLabel} onPress={addResource} />
    </Screen>
  );
}
