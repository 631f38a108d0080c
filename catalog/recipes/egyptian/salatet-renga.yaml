title: سلطة رنجة
aliases: [رنجة بالطحينة, رنجة شم النسيم, Egyptian Herring Salad]
about: طبق شم النسيم، رنجة مدخنة تُفصص مع البصل والليمون.
course: salad
labels: [eid]
serves: 4
minutes: {prep: 20, cook: 10}
equipment: [فرن]
picture: salad brown
steps:
- do: نسخّن الرنجة في فرن مسخّن مسبقًا على 200 درجة 10 دقائق.
  add: [herring 500 g (مدخنة)]
  timer: 10
  cue: ينتفخ جلدها وتسخن حتى وسطها.
- do: نقشّرها ونفصصها قطعًا ونلتقط شوكها.
- do: نخلطها بالبصل الأخضر والفلفل الرومي والطماطم.
  add: [green-onion 4 (مفروم), green-bell-pepper 1 (مفروم), tomato 1 (مفرومة)]
  skill: [chop]
- do: نتبّلها بعصير الليمون والخل والزيت والطحينة.
  add: [lemon-juice 4 tbsp, vinegar 1 tbsp, vegetable-oil 3 tbsp, tahini 2 tbsp optional]
  skill: [dress]
