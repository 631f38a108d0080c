title: خبز تافرنوت
aliases: [تفرنوت, Tafarnout]
about: خبز سوس الواسع، يُخبز على حصى ساخن في فرن الطين فيخرج منقّرًا.
course: bread
serves: 6
minutes: {prep: 25, cook: 20, wait: 80}
equipment: [فرن, صينية ثقيلة]
picture: flatbread brown disc
steps:
- do: نعجن الدقيق ودقيق القمح الكامل والخميرة والملح والماء عجينًا رخوًا، ونخمّره ساعة.
  add: [flour 250 g, whole-wheat-flour 250 g, yeast 1.5 tsp, salt 1.5 tsp, water 370 ml]
  wait: 60
  skill: [knead, proof]
- do: نقسمه كرتين ونريحهما 20 دقيقة، ونسخّن الفرن والصينية فيه إلى 250 درجة.
  wait: 20
- do: نبسط كل كرة رغيفًا واسعًا رقيقًا وننقره عميقًا بالأصابع.
  skill: [shape-dough]
- do: نخبزه على الصينية الساخنة 10 دقائق، ونقدمه مع زيت الزيتون.
  add: [olive-oil 4 tbsp optional]
  timer: 10
  skill: [bake]
  cue: تسمرّ نتوءاته.
