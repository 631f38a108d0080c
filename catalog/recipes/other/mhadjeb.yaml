title: محاجب
aliases: [محجوبة, محاجب جزائرية, Mhadjeb]
about: عجينة سميد تُمط وتُطوى على بصل وطماطم حارة، أشهر أكلات الشارع الجزائري.
course: bread
serves: 6
minutes: {prep: 50, cook: 55, wait: 45}
picture: turnovers golden square
steps:
- do: نعجن السميد والملح بالماء المضاف تدريجيًا حتى تصير العجينة مطاطة جدًا.
  add: [fine-semolina 500 g, salt 1.5 tsp, water 340 ml]
  skill: [knead]
- do: نقسمها كرات مدهونة بالزيت ونغطيها 45 دقيقة.
  add: [vegetable-oil 6 tbsp]
  wait: 45
- do: نطبخ البصل في الزيت مع الطماطم ومعجون الطماطم والهريسة والملح 25 دقيقة ونتركه يبرد.
  add: [onion 4 (شرائح), vegetable-oil 3 tbsp, tomato 3 (مبشورة), tomato-paste 1 tbsp, harissa 2 tsp, salt 0.75 tsp]
  timer: 25
  cue: تجف الحشوة.
- do: نمط كل كرة على سطح مدهون بالزيت حتى تشف، ونحشو وسطها ونطويها مربعًا.
  skill: [stretch-dough]
- do: نخبزها في مقلاة ثقيلة على نار متوسطة 3 دقائق لكل وجه.
  timer: 3
  skill: [griddle]
  cue: تتبقع بالذهبي وتنضج طياتها.
