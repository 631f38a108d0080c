title: حرايمي
aliases: [حرايمي ليبي, حرايمي سمك, Haraimi]
about: شرائح سمك في صلصة طرابلسية حارة بالكمون والكروية.
course: main
serves: 4
minutes: {prep: 15, cook: 32}
picture: fillet red
steps:
- do: نتبّل السمك بعصير الليمون والملح.
  add: [hamour 800 g (شرائح) or fresh-tuna, lemon-juice 3 tbsp, salt 0.75 tsp]
- do: نشوّح البصل في الزيت، ونضيف الثوم ومعجون الطماطم والشطة والكمون والكراوية ونقلّب 7 دقائق.
  add: [onion 1 (مبشور), olive-oil 5 tbsp, garlic 7, tomato-paste 4 tbsp, chili-powder 2 tsp, cumin 2 tsp, caraway 1 tsp]
  timer: 7
  cue: ينفصل الزيت.
- do: نضيف الماء والملح ونغلي الصلصة 12 دقيقة.
  add: [water 2 cup, salt 0.5 tsp]
  timer: 12
  skill: [reduce]
  cue: تثخن قليلًا.
- do: نضع السمك فيها ونغطيه على نار هادئة 12 دقيقة.
  timer: 12
  cue: يتفتت بالشوكة.
