title: سلطة الشعيرية الزجاجية التايلندية
aliases: [يام وون سين, Yum Woon Sen]
about: سلطة بلا زيت تتشرب شعيريتها التتبيلة وهي دافئة.
course: salad
serves: 3
minutes: {prep: 15, cook: 7}
picture: salad pink threads
steps:
- do: نسلق الشعيرية الزجاجية 4 دقائق ونرفعها ونقصها.
  add: [glass-noodle 100 g]
  timer: 4
  cue: تشف تمامًا.
- do: نسلق الروبيان في الماء نفسه 3 دقائق.
  add: [shrimp 250 g (مقشر)]
  timer: 3
  skill: [boil]
  cue: يتورد.
- do: نذيب السكر في صلصة السمك وعصير الليمون الأخضر مع الفلفل الحار.
  add: [sugar 1 tbsp, fish-sauce 2.5 tbsp or coconut-aminos, lime-juice 3 tbsp, birds-eye-chili 2 (مفروم)]
- do: نقلّب الكل مع الطماطم والبصل والكرفس.
  add: [tomato 1 (شرائح), onion 0.5 (شرائح), celery 2 (بورقه)]
  skill: [dress]
