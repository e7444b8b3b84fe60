import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountDataSection } from '../../services/api/generated';
import {
  DATA_GROUPS,
  DATA_SECTION_STYLES,
  type DataGroup,
} from '../../services/myData/dataSections';
import { ListGroup } from '../common/ListGroup';
import { DataSectionRow } from './DataSectionRow';

const GROUP_NAMES = Object.keys(DATA_GROUPS) as DataGroup[];

export function ServerData({ sections }: { sections: AccountDataSection[] }): ReactElement[] {
  const { t } = useTranslation();
  return GROUP_NAMES.flatMap((group) => {
    // That no location is stored is worth saying. Other empty sections are left out.
    const shownSections = sections.filter(
      ({ key, itemCount }) =>
        DATA_SECTION_STYLES[key].group === group && (itemCount > 0 || group === 'location'),
    );
    if (shownSections.length === 0) return [];
    return (
      <ListGroup key={group} title={t(`myData.groups.${group}`)}>
        {shownSections.map((section) => (
          <DataSectionRow key={section.key} section={section} />
        ))}
      </ListGroup>
    );
  });
}
