title: مطبق زبيدي
aliases: [مطبق سمك, مطبق سمچ, Mutabbaq Zubaidi]
about: الزبيدي أغلى أسماك الكويت، يُقلى ثم يُطبَّق فوق الأرز وحشو البصل.
course: main
labels: [guests]
serves: 4
minutes: {prep: 30, cook: 60, wait: 20}
picture: rice-platter golden
steps:
- do: نشرّح جوانب السمك وندعكه بالثوم والبهارات والملح، ونتركه 20 دقيقة.
  add: [pomfret 1.2 kg (منظف), garlic 4 (مهروس), fish-spice 1 tbsp, turmeric 1 tsp, salt 1.5 tsp]
  wait: 20
  skill: [marinate]
- do: نجففه ونقليه في الزيت على نار متوسطة 5 دقائق لكل وجه.
  add: [vegetable-oil 0.5 cup]
  timer: 5
  skill: [pan-fry]
  cue: يتحمر ويبيض داخله حتى الشوك.
- do: نشوّح البصل في بعض زيت القلي 12 دقيقة، ونضيف اللومي والكزبرة الخضراء، ثم نرفع نصفه.
  add: [onion 3 (مفروم), ground-dried-lime 2 tsp, cilantro 0.5]
  timer: 12
  skill: [saute]
  cue: يصير ذهبيًا.
- do: نضيف إلى القدر الأرز المغسول والماء والهيل والملح، ونغلي 8 دقائق.
  add: [basmati-rice 500 g, water 850 ml, cardamom 4, salt 2 tsp]
  timer: 8
  skill: [absorb-rice]
  cue: يختفي الماء عن السطح.
- do: نضع باقي البصل والسمك فوقه ونرش الزعفران، ونكمره على أهدأ نار 18 دقيقة.
  add: [saffron pinch (منقوع)]
  timer: 18
  skill: [dum]
  cue: ينضج الأرز.
