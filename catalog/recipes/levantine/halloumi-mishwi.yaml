title: حلوم مشوي
aliases: [جبنة حلوم مقلية, حلومي مقلي, Grilled Halloumi]
about: جبن لا يذوب على النار، فيتحمر سطحه ويبقى قلبه طريًا.
course: breakfast
serves: 4
minutes: {prep: 8, cook: 4, wait: 10}
picture: grill golden square
steps:
- do: نقطّع الحلوم شرائح سميكة، وننقعه في الماء 10 دقائق ثم نجففه.
  add: [halloumi 400 g, water]
  wait: 10
  skill: [soak]
- do: نحمّره في مقلاة مدهونة بزيت الزيتون دقيقتين لكل وجه.
  add: [olive-oil 1 tbsp]
  timer: 2
  skill: [pan-fry]
  cue: تتكوّن قشرة ذهبية.
- do: نقدّمه فورًا مع شرائح الطماطم والنعناع.
  add: [tomato 2, mint 0.25]
