title: جزرية
aliases: [جزرية اليقطين, Jazariyeh]
about: حلوى صيدا وطرابلس واللاذقية، خيوط قرع مقرمشة معقودة بالسكر ولونها لون الجزر.
course: sweet
serves: 10
minutes: {prep: 30, cook: 70, wait: 360}
picture: sweet-bites orange threads
steps:
- do: نلبس قفازين ونحرّك الكلس الغذائي في الماء، ونتركه حتى يركد ثم نأخذ الماء الرائق ونرمي الراسب. نقشّر القرع ونبشره خيوطًا غليظة، وننقعه فيه 6 ساعات.
  add: [pumpkin 1 kg, water 2 l, pickling-lime 2 tbsp]
  wait: 360
  skill: [grate, soak]
- do: نشطفه مرات كثيرة حتى لا يبقى للكلس أثر، ونعصره.
  skill: [drain]
- do: نغلي السكر والماء ونضيف القرع، ونطهوه مكشوفًا على نار هادئة 65 دقيقة.
  add: [sugar 750 g, water 2 cup]
  timer: 65
  skill: [jam]
  cue: تشفّ الخيوط ويثخن القطر.
- do: نضيف عصير الليمون وماء الزهر ونغلي 3 دقائق، ثم نزيّنها بالجوز حين تبرد.
  add: [lemon-juice 2 tbsp, orange-blossom-water 1 tbsp, walnut 80 g optional]
  timer: 3
  cue: تلمع.
