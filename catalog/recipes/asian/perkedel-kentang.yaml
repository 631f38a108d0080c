title: أقراص البطاطس الإندونيسية
aliases: [بركدل, بيركيديل, Perkedel]
about: اسمها محرف عن الفريكاديل الهولندية، وتُغمس في البيض دون بقسماط.
course: side
serves: 4
minutes: {prep: 20, cook: 22}
picture: fritters golden disc
steps:
- do: نقلي البطاطس والشالوت في الزيت على نار متوسطة 14 دقيقة.
  add: [potato 550 g (شرائح), shallot 3, vegetable-oil 6 tbsp]
  timer: 14
  skill: [pan-fry]
  cue: تطرى دون أن تتقرمش.
- do: نرفعها ونهرسها مع الكرفس وجوزة الطيب والملح، ونشكلها أقراصًا.
  add: [celery 1 (ورقه مفروم), nutmeg 0.25 tsp, salt 0.75 tsp]
  skill: [mash]
- do: نغمسها في البيض ونقليها في الزيت نفسه دقيقتين لكل وجه.
  add: [egg 1 (مخفوق)]
  timer: 2
  cue: تتكون قشرة ذهبية.
