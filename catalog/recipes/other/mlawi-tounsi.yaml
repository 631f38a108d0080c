title: ملاوي تونسي
aliases: [ملاوي, خبز ملاوي, Tunisian Mlawi]
about: رغيف سميد مطبّق بالزيت، تُلف فيه سندويتشات الشارع في تونس.
course: bread
serves: 6
minutes: {prep: 35, cook: 25, wait: 45}
picture: flatbread golden
steps:
- do: نعجن السميد والملح بالماء الدافئ حتى تصير العجينة طرية مطاطة.
  add: [fine-semolina 500 g, salt 1.5 tsp, water 320 ml]
  skill: [knead]
- do: نقسمها كرات ندهنها بالزيت ونغطيها 30 دقيقة.
  add: [olive-oil 6 tbsp]
  wait: 30
- do: نمط كل كرة على سطح مدهون بالزيت حتى تشف، ونطويها مربعًا ونتركها 15 دقيقة.
  wait: 15
  skill: [stretch-dough]
- do: نبسطها رغيفًا ونخبزها في مقلاة حامية دقيقتين لكل وجه.
  timer: 2
  skill: [griddle]
  cue: تتبقع بالبني وتنفصل طبقاتها.
