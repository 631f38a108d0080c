title: ريش الغنم سكوتاديتو
aliases: [ريش ضاني إيطالية بالروزماري, Abbacchio a Scottadito]
about: معنى اسمها حارقة الأصابع، لأنها تؤكل في روما باليد فور رفعها عن النار.
course: main
serves: 4
minutes: {prep: 10, cook: 12, wait: 60}
equipment: [شواية]
picture: grill brown
steps:
- do: ندق الريش قليلًا، ونتبلها بزيت الزيتون والثوم وإكليل الجبل والفلفل، ونبرّدها ساعة.
  add: [lamb-chop 1 kg, olive-oil 3 tbsp, garlic 2 (مهروس), fresh-rosemary 3, black-pepper 0.5 tsp]
  wait: 60
  skill: [marinate]
- do: نشويها على نار قوية 3 دقائق لكل وجه.
  timer: 3
  skill: [grill]
  cue: يتحمر الدهن ويقرمش.
- do: نرش الملح ونقدمها فورًا مع الليمون.
  add: [salt 1.25 tsp, lemon 1 optional]
