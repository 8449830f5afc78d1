import type { CityQuestion } from '@courier/domain/tariffs/import-questions';
import type { ListedDestination } from '@courier/domain/tariffs/parsed-tariff-file';
import { CITIES } from '@courier/domain/cities/cities';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../../i18n/join-details';
import { Chip, ChipRow } from '../../../ui/chip';
import { searchCityChoices } from '../../../ui/city-choices';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { PagedList } from '../../../ui/paged-list';
import { PickerSheet } from '../../../ui/picker-sheet';
import { useImport, type DraftProps } from './import-draft';

interface CityQuestionRowProps extends CityQuestion {
  onAnswer: (cities: string[]) => void;
  onSearch: () => void;
}

function CityQuestionRow({
  destination,
  answer,
  onAnswer,
  onSearch,
}: CityQuestionRowProps): ReactNode {
  const { t } = useLingui();
  const { text, province, cities, suggestions, firstRowNumber: rowNumber } = destination;
  const selectedCities = answer ?? [];
  const candidates = [...new Set([...cities, ...suggestions, ...selectedCities])];
  const searchButton = cities.length === 0 && (
    <IconButton
      label={t`Find the city of ${text}`}
      icon="magnify"
      tone="brand"
      onPress={onSearch}
    />
  );

  function toggleCity(city: string): void {
    const otherCities = selectedCities.filter((selectedCity) => selectedCity !== city);
    onAnswer(selectedCities.includes(city) ? otherCities : [...otherCities, city]);
  }

  return (
    <ListRow
      title={text}
      detail={joinDetails(t`Row ${rowNumber}`, province)}
      actions={searchButton}
    >
      <View role="group" aria-label={text}>
        <ChipRow>
          {candidates.map((city) => (
            <Chip
              key={city}
              label={city}
              isSelected={selectedCities.includes(city)}
              onPress={() => toggleCity(city)}
            />
          ))}
          <Chip label={t`Skip`} isSelected={answer?.length === 0} onPress={() => onAnswer([])} />
        </ChipRow>
      </View>
    </ListRow>
  );
}

function listCitiesInProvince(province: string | null): string[] {
  return CITIES.filter((city) => city.province === province).map((city) => city.name);
}

export function CityQuestionList({
  draft,
  questions,
}: DraftProps & { questions: CityQuestion[] }): ReactNode {
  const { t } = useLingui();
  const { updateAnswers } = useImport();
  const [searched, setSearched] = useState<ListedDestination | null>(null);

  function answerQuestion({ key }: ListedDestination, cities: string[]): void {
    updateAnswers({ cities: { ...draft.answers.cities, [key]: cities } });
    setSearched(null);
  }

  return (
    <>
      <PagedList
        items={questions}
        getKey={({ destination }) => destination.key}
        renderItem={(question) => (
          <CityQuestionRow
            {...question}
            onAnswer={(cities) => answerQuestion(question.destination, cities)}
            onSearch={() => setSearched(question.destination)}
          />
        )}
        emptyState={null}
      />
      {searched && (
        <PickerSheet
          title={searched.text}
          searchLabel={t`City or regency`}
          choices={(query) => searchCityChoices(query, listCitiesInProvince(searched.province))}
          onSelect={(city) => answerQuestion(searched, [city])}
          onDismiss={() => setSearched(null)}
        />
      )}
    </>
  );
}
