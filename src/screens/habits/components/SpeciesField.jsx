import { useTranslation } from 'react-i18next';
import Field from '../../../components/Field';
import PictureGrid from '../../../components/PictureGrid';
import Plant from '../../../components/Plant';
import { SPECIES } from '../../../domain/growth';

const SpeciesField = () => {
  const { t } = useTranslation();
  return (
    <Field label={t('editor.species')}>
      <PictureGrid
        name="species"
        columnCount={SPECIES.length}
        options={SPECIES.map(species => ({
          value: species,
          label: t(`species.${species}`),
          picture: <Plant species={species} stage="tree" width={48} />,
        }))}
      />
    </Field>
  );
};

export default SpeciesField;
