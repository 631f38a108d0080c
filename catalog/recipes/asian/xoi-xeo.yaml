title: أرز دبق فيتنامي بالماش
aliases: [سوي سيو, Xoi Xeo]
about: فطور أرصفة هانوي، أرز أصفر تُكشط فوقه كرة من الماش المهروس.
course: breakfast
serves: 4
minutes: {prep: 20, cook: 40, wait: 360}
equipment: [قدر بخار]
picture: rice-bowl yellow
steps:
- do: ننقع الأرز الدبق في ماء مع الكركم، والماش المقشور في وعاء آخر، 6 ساعات.
  add: [glutinous-rice 350 g, turmeric 1 tsp, moong-dal 120 g]
  wait: 360
  skill: [soak]
- do: نصفيهما ونملّحهما، ونبخّرهما متجاورين 30 دقيقة.
  add: [salt 1 tsp]
  timer: 30
  skill: [steam]
  cue: يشف الأرز وتُهرس الحبة بسهولة.
- do: نحمّر الشالوت في الزيت على نار متوسطة 9 دقائق.
  add: [shallot 6 (حلقات), vegetable-oil 5 tbsp]
  timer: 9
  skill: [brown]
  cue: يصير ذهبيًا مقرمشًا.
- do: نهرس الماش ونكبسه كرة نكشطها فوق الأرز، ونضيف الشالوت وزيته.
  skill: [mash]
