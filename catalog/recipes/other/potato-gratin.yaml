title: غراتان البطاطس
aliases: [جراتان بطاطس, بطاطس بالكريمة والجبن, Potato Gratin]
about: شرائح بطاطس لا تُغسل بعد تقطيعها، فنشاها هو ما يثخّن الكريمة.
course: side
serves: 6
minutes: {prep: 20, cook: 55}
equipment: [فرن]
picture: tray-bake cream
steps:
- do: نقشّر البطاطس ونقطعها شرائح بسمك 3 مم.
  add: [potato 1.1 kg]
- do: نطبخها في الحليب والكريمة مع الثوم والملح وجوزة الطيب على نار هادئة 10 دقائق.
  add: [milk 350 ml, cooking-cream 300 ml, garlic 2, salt 1.5 tsp, nutmeg pinch]
  timer: 10
  cue: يثخن السائل قليلًا.
- do: ننقلها إلى صينية وننثر الجبن، ونخبزها في فرن مسخّن على 180 درجة 45 دقيقة.
  add: [emmental 100 g]
  timer: 45
  skill: [bake]
  cue: يتحمر الوجه وتدخلها السكين بسهولة.
