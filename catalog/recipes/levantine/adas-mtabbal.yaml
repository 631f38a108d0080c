title: عدس متبل بدبس الرمان
aliases: [سلطة عدس شامية, Adas Mtabbal]
about: عدس صحيح بارد تحمّضه تتبيلة دبس الرمان والكمون.
course: salad
serves: 4
minutes: {prep: 12, cook: 22, wait: 15}
picture: salad brown
steps:
- do: نسلق العدس في الماء 22 دقيقة.
  add: [brown-lentil 250 g, water 1 l]
  timer: 22
  skill: [boil]
  cue: يطرى ويبقى صحيحًا.
- do: نصفيه ونقلّبه بالثوم ودبس الرمان وعصير الليمون وزيت الزيتون والكمون والملح، ونتركه 15 دقيقة.
  add: [garlic 1 (مهروس), pomegranate-molasses 2 tbsp, lemon-juice 2 tbsp, olive-oil 4 tbsp, cumin 1 tsp, salt 1 tsp]
  wait: 15
  skill: [dress]
- do: نضيف البقدونس والبصل الأخضر وحب الرمان.
  add: [parsley 0.5 (مفروم), green-onion 3 (مفروم), pomegranate 0.5]
  skill: [chop]
