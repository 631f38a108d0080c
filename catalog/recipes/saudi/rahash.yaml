title: رهش
aliases: [رهش كويتي, رهش بالدبس, Rahash]
about: حلاوة طحينية خليجية يدخلها دبس التمر، وتُؤكل مع القهوة.
course: sweet
serves: 12
minutes: {prep: 15, cook: 15, wait: 720}
equipment: [ميزان حرارة]
picture: tray-sweet brown square
steps:
- do: نخلط الطحينة بالهيل في وعاء يتحمل الحرارة.
  add: [tahini 400 g, ground-cardamom 1 tsp]
- do: نغلي السكر والماء والدبس 15 دقيقة حتى 122 درجة.
  add: [sugar 280 g, water 100 ml, date-molasses 4 tbsp]
  timer: 15
  skill: [sugar-stages]
  cue: تتكور القطرة متماسكة في الماء البارد.
- do: نصبه على الطحينة ونقلب قليلًا حتى يبدأ يتماسك، ونتوقف قبل أن يتفتت.
- do: نكبسه في قالب مبطن بورق الزبدة، ونتركه 12 ساعة.
  add: [baking-paper 1]
  wait: 720
  skill: [set]
