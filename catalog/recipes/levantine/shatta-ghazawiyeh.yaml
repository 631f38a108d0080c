title: شطة غزاوية
aliases: [شطة فلسطينية, فلفل مخروط, Shatta]
about: فلفل أحمر مخروط بالملح، لا تخلو منه مائدة في غزة.
course: sauce
serves: 20
minutes: {prep: 20, wait: 4320}
equipment: [محضّرة طعام, مرطبان معقم]
picture: sauce red
steps:
- do: نلبس قفازين ونغسل الفلفل ونجففه تمامًا وننزع أعناقه، ثم نفرمه خشنًا مع الملح.
  add: [red-chili 300 g, salt 1 tbsp]
  skill: [blend]
- do: نضعه في المرطبان ونتركه في الثلاجة 72 ساعة.
  wait: 4320
  skill: [quick-pickle]
- do: نصفي ماءه ونخلطه بالخل وعصير الليمون.
  add: [apple-vinegar 3 tbsp, lemon-juice 1 tbsp]
  skill: [drain]
- do: نغطيه بزيت الزيتون ونحفظه في الثلاجة، ونستهلكه خلال أسبوعين.
  add: [olive-oil 5 tbsp]
