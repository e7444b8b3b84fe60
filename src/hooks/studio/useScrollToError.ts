import { useRef, type Ref } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import type { DraftField } from '../../services/studio/draftErrors';

type Section = 'puzzle' | 'reward';

/** The other fields are at the top of the form. */
const SECTION_BY_FIELD: Partial<Record<DraftField, Section>> = {
  prompt: 'puzzle',
  options: 'puzzle',
  correctIndex: 'puzzle',
  answers: 'puzzle',
  hint: 'puzzle',
  shopName: 'reward',
  offer: 'reward',
  quantity: 'reward',
  validUntil: 'reward',
};

/** Opens the checkpoint editor at the section of `errorField`. Later layouts do not scroll it. */
export function useScrollToError(errorField: DraftField | undefined): {
  scrollRef: Ref<ScrollView>;
  handleSectionLayout: (section: Section, event: LayoutChangeEvent) => void;
} {
  const scrollRef = useRef<ScrollView>(null);
  const pendingSection = useRef(errorField && SECTION_BY_FIELD[errorField]);
  return {
    scrollRef,
    handleSectionLayout(section, { nativeEvent }) {
      if (section !== pendingSection.current) return;
      pendingSection.current = undefined;
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y });
    },
  };
}
