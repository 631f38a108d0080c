title: سلطة الدجاج والملفوف الفيتنامية
aliases: [غوي غا, Goi Ga]
about: سلطة الولائم العائلية، يُنسّل دجاجها باليد ولا يدخلها زيت.
course: salad
serves: 4
minutes: {prep: 20, cook: 18}
picture: salad cream threads
steps:
- do: نسلق الدجاج على نار هادئة 18 دقيقة، ثم ننسّله.
  add: [chicken-breast 400 g]
  timer: 18
  skill: [boil]
  cue: لا أثر للون الوردي.
- do: نخلط صلصة السمك وعصير الليمون الأخضر والسكر والثوم والفلفل الأحمر، وننقع فيها البصل.
  add: [fish-sauce 3 tbsp or coconut-aminos, lime-juice 4 tbsp, sugar 2 tbsp, garlic 1, red-chili 1, onion 0.5 (شرائح)]
- do: نقلّبها مع الدجاج والملفوف والجزر والنعناع، وننثر الفول السوداني.
  add: [cabbage 350 g (خيوط), carrot 1 (عيدان رفيعة), mint 0.5, peanut 30 g optional]
  skill: [dress]
