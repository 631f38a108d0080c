title: خبز النان الهندي
aliases: [نان, نان بالزبدة, نان بالثوم, Butter Naan]
about: خبز التنور الطري بالزبادي، يُخبز في البيت على مقلاة حديد شديدة السخونة.
course: bread
serves: 6
minutes: {prep: 25, cook: 20, wait: 105}
equipment: [مقلاة حديد, نشابة]
picture: flatbread golden oval
steps:
- do: نعجن الدقيق والخميرة والسكر والملح مع الزبادي والزيت والماء الدافئ حتى تصير العجينة طرية ملساء.
  add: [flour 450 g, yeast 1.5 tsp, sugar 2 tsp, salt 1.25 tsp, yogurt 120 g or coconut-yogurt, vegetable-oil 2 tbsp, water 200 ml]
  skill: [knead]
- do: نغطيها في مكان دافئ 90 دقيقة.
  wait: 90
  skill: [proof]
  cue: يتضاعف حجمها.
- do: نقسمها كرات بحجم قبضة صغيرة ونريحها 15 دقيقة، ثم نفردها بيضاوية بسمك نصف سنتيمتر.
  wait: 15
  skill: [roll-dough]
- do: نبلل أحد وجهي الرغيف بالماء، ونضعه في مقلاة شديدة السخونة ووجهه المبلل إلى أسفل، ونخبزه 3 دقائق ونقلبه حين تكبر فقاعاته.
  timer: 3
  skill: [griddle]
  cue: تظهر بقع داكنة على الوجهين.
- do: ندهنه ساخنًا بالزبدة والثوم.
  add: [butter 50 g or vegan-butter (ذائبة), garlic 3 optional (مفروم)]
