title: مهلبية شامية بالمستكة
aliases: [محلاية, محلاية شامية, Mhalayeh]
about: محلاية سوق الحميدية، حليب معقود بالنشا ومعطر بالمستكة وماء الزهر.
course: sweet
serves: 6
minutes: {prep: 10, cook: 12, wait: 180}
picture: pudding white
steps:
- do: نذيب النشا والسكر في الحليب البارد.
  add: [cornstarch 65 g, sugar 110 g, milk 1 l or almond-milk or oat-milk or rice-milk]
  skill: [whisk]
- do: نحرّكه على نار متوسطة 12 دقيقة.
  timer: 12
  skill: [thicken]
  cue: يغلي ويغلّف الملعقة.
- do: نطفئ النار ونضيف المستكة مدقوقة وماء الزهر.
  add: [mastic pinch, orange-blossom-water 1 tbsp]
- do: نسكبه في كاسات ونبرّده 3 ساعات، ونزيّنه بالفستق.
  add: [pistachio 30 g optional]
  wait: 180
  skill: [set]
