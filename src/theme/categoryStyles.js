/** `heroEnd` lies between `dark` and `base`: white text on `base` itself lacks contrast. */
export const CATEGORY_STYLES = {
  birthday: {
    icon: 'gift',
    base: '#E86B6B',
    dark: '#B23A48',
    light: '#F4A0A0',
    heroEnd: '#C74B54',
  },
  anniversary: {
    icon: 'heart',
    base: '#F28B50',
    dark: '#A64A14',
    light: '#F8B488',
    heroEnd: '#BA5A21',
  },
  wedding: {
    icon: 'diamond',
    base: '#B9729A',
    dark: '#8C4670',
    light: '#DDA5C4',
    heroEnd: '#A55E87',
  },
  work: {
    icon: 'briefcase',
    base: '#5B8DD9',
    dark: '#33609F',
    light: '#9DBDF0',
    heroEnd: '#4676BB',
  },
  holiday: {
    icon: 'sunny',
    base: '#4AA868',
    dark: '#26703F',
    light: '#86D3A0',
    heroEnd: '#32854E',
  },
  other: {
    icon: 'bookmark',
    base: '#8A84C8',
    dark: '#5A549C',
    light: '#B9B4EA',
    heroEnd: '#736DB3',
  },
};
