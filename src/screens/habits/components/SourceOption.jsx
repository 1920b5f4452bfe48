import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import EmojiSquare from '../../../components/EmojiSquare';
import Icon from '../../../components/Icon';

/** One way to start a habit. `children` follow the title. */
const SourceOption = ({ icons, title, detail, children, ...props }) => (
  <Pressable role="button" className="active:opacity-70" {...props}>
    <Card className="flex-row items-center gap-2 p-5">
      <View className="flex-1 gap-1">
        <View className="flex-row gap-2 pb-2">
          {icons.map(icon => (
            <EmojiSquare key={icon} icon={icon} />
          ))}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="heading">{title}</AppText>
          <View className="flex-row items-center gap-1">{children}</View>
        </View>
        <AppText tone="secondary">{detail}</AppText>
      </View>
      <Icon icon={faChevronRight} size={16} tone="outline" />
    </Card>
  </Pressable>
);

export default SourceOption;
