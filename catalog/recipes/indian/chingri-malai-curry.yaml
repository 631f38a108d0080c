title: روبيان ملاي كاري
aliases: [جمبري بحليب جوز الهند البنغالي, Chingri Malai Curry]
about: روبيان كبير في حليب جوز الهند، من أطباق الولائم في البنغال.
course: main
serves: 4
minutes: {prep: 15, cook: 25}
picture: curry orange
steps:
- do: نفرك الروبيان بالكركم ونصف الملح، ونقليه في زيت الخردل دقيقتين ثم نرفعه.
  add: [jumbo-shrimp 600 g (منظف), turmeric 0.5 tsp, salt 1.25 tsp, mustard-oil 3 tbsp]
  timer: 2
  skill: [pan-fry]
  cue: يبدأ لونه يتورّد.
- do: نضيف إلى الزيت البهارات الصحيحة والبصل والزنجبيل، ونشوّح 10 دقائق.
  add: [cardamom 4, clove 3, cinnamon-stick 1, onion 2 (مبشور), ginger 20 g (مبشور)]
  timer: 10
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نضيف الفلفل الكشميري والسكر وباقي الملح وحليب جوز الهند، ونطهو برفق 7 دقائق.
  add: [kashmiri-chili 1.5 tsp, sugar 1 tsp, coconut-milk 400 ml]
  timer: 7
  skill: [simmer]
  cue: تثخن الصلصة قليلًا.
- do: نعيد الروبيان مع الغارام ماسالا ونطهو 4 دقائق.
  add: [garam-masala 0.5 tsp]
  timer: 4
  cue: يتقوّس ويصير معتمًا.
