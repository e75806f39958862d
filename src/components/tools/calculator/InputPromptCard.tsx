import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/IconBadge';

import { Footnote } from './Footnote';

interface InputPromptCardProps {
  icon: LucideIcon;
  prompt: string;
  helpText?: string;
}

export function InputPromptCard({ icon, prompt, helpText }: InputPromptCardProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 rounded-card border border-dashed border-progress p-4">
      <IconBadge icon={icon} />
      <View className="flex-1 gap-1">
        <AppText variant="label">{prompt}</AppText>
        {helpText !== undefined && <Footnote text={helpText} />}
      </View>
    </View>
  );
}
