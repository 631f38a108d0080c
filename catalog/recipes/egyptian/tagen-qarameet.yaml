title: طاجن قراميط بالفريك
aliases: [قرموط بالفريك, Egyptian Catfish and Freekeh]
about: طاجن قرى النيل، يتشرب فيه الفريك دسم القرموط وصلصته.
course: main
serves: 5
minutes: {prep: 20, cook: 70, wait: 30}
equipment: [فرن, طاجن]
picture: tagine brown
steps:
- do: نتبّل السمك بالثوم والكمون والخل والملح، ونبرّده 30 دقيقة.
  add: [catfish 900 g (حلقات مسلوخة), garlic 7 (مهروس), cumin 1 tbsp, vinegar 2 tbsp, salt 1 tsp]
  wait: 30
  skill: [marinate]
- do: نحمّر البصل في الزيت 10 دقائق.
  add: [onion 3 (مفروم), vegetable-oil 4 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف الفريك المغسول والطماطم والماء والملح والشطة، ونغطيه 20 دقيقة.
  add: [freekeh 1.5 cup, passata 1 cup, water 3 cup, salt 1 tsp, chili-powder 0.5 tsp]
  timer: 20
  skill: [simmer]
  cue: يلين قليلًا ويبقى فيه مرق.
- do: ننقله إلى الطاجن وندفن فيه السمك، ونخبزه مغطى في فرن مسخّن مسبقًا على 190 درجة 35 دقيقة.
  timer: 35
  skill: [bake]
  cue: ينضج الفريك ويتفتت السمك.
