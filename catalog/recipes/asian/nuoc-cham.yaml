title: صلصة نوك تشام
aliases: [صلصة الغمس الفيتنامية, Nuoc Cham]
about: غموس كل مائدة فيتنامية، وعلامة إتقانه أن يطفو ثومه وفلفله.
course: sauce
serves: 8
minutes: {prep: 7}
picture: sauce golden
steps:
- do: نذيب السكر في الماء الدافئ.
  add: [sugar 3 tbsp, water 150 ml]
- do: نضيف عصير الليمون الأخضر ثم صلصة السمك.
  add: [lime-juice 3 tbsp, fish-sauce 3 tbsp or soy-sauce]
- do: نفرم الثوم والفلفل الحار ناعمًا وننثرهما في النهاية.
  add: [garlic 2, birds-eye-chili 1]
  skill: [chop]
