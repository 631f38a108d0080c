title: الخليع الفاسي السريع
aliases: [خليع إكسبريس, Quick Moroccan Khlii]
about: صيغة بيتية من خليع فاس تستغني عن تجفيف الشمس، ولذلك تُحفظ في المجمّد.
course: side
serves: 12
minutes: {prep: 30, cook: 170, wait: 600}
picture: saute brown
steps:
- do: نقطع اللحم شرائط، ونخلطه بالثوم والكزبرة المطحونة والكمون والخل والملح، ونبرّده 10 ساعات.
  add: [beef 1 kg, garlic 10 (مهروس), coriander 4 tbsp, cumin 1 tbsp, vinegar 3 tbsp, salt 1 tbsp]
  wait: 600
  skill: [marinate]
- do: نطهوه مع الدهن البقري وزيت الزيتون والماء بغطاء موارب على نار هادئة 140 دقيقة.
  add: [tallow 300 g, olive-oil 200 ml, water 600 ml]
  timer: 140
  skill: [braise]
  cue: يتفتت اللحم بين الأصابع.
- do: نكشف القدر ونكمل 30 دقيقة مع التحريك.
  timer: 30
  cue: يتبخر الماء كله ويصفو الدهن.
- do: نوزعه بدهنه في علب صغيرة ونجمّدها، ونسخّنه جيدًا عند الاستعمال.
