title: كنافة عربية غزاوية
aliases: [كنافة غزاوية, كنافة بالجوز والقرفة, Gazan Knafeh]
about: كنافة غزة بلا جبن، فتاتها خشن وحشوتها جوز وقرفة وجوزة الطيب.
course: sweet
serves: 10
minutes: {prep: 25, cook: 48, wait: 30}
equipment: [فرن, صينية قطرها 30 سم]
picture: tray-sweet brown square
steps:
- do: نبلّ البرغل والسميد بالماء الدافئ، ونتركهما 30 دقيقة.
  add: [fine-bulgur 170 g, semolina 330 g, water 300 ml]
  wait: 30
  skill: [soak]
- do: نفركهما بالسمن، ونحمّصهما على نار متوسطة 15 دقيقة مع التفتيت.
  add: [ghee 180 g or olive-oil 150 ml]
  timer: 15
  skill: [rub-in, toast]
  cue: يصيران فتاتًا ذهبيًا.
- do: نكبس نصف الفتات في صينية، وننثر الجوز والقرفة وجوزة الطيب، ونغطيه بالباقي.
  add: [walnut 200 g or sunflower-seed (مجروش), cinnamon 1 tbsp, nutmeg 0.5 tsp]
  skill: [layer]
- do: نخبزها في فرن مسخَّن إلى 190 درجة 30 دقيقة، ثم نسقيها بالقطر الدافئ.
  add: [sugar-syrup 2 cup]
  timer: 30
  skill: [bake]
  cue: تصير بنية.
