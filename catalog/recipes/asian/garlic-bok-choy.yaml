title: بوك تشوي بالثوم
aliases: [باك تشوي, خضار صينية بالثوم, Garlic Bok Choy]
about: طبق الخضرة اليومي في جنوب الصين، لا يُتبل إلا بالثوم والملح.
course: side
serves: 4
minutes: {prep: 8, cook: 5}
picture: vegetables green
steps:
- do: نشق البوك تشوي طولًا ونغسل ما بين سيقانه ونصفيه.
  add: [bok-choy 500 g]
- do: نشوّح الثوم في الزيت على نار متوسطة دقيقة.
  add: [garlic 5 (شرائح), vegetable-oil 2 tbsp]
  timer: 1
  skill: [saute]
  cue: يفوح دون أن يحمر.
- do: نضيف البوك تشوي والملح والسكر والماء، ونغطيه 3 دقائق.
  add: [salt 0.5 tsp, sugar 0.25 tsp, water 3 tbsp]
  timer: 3
  cue: يذبل الورق وتبقى السيقان مقرمشة.
