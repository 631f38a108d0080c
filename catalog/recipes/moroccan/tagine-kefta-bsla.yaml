title: طاجين الكفتة بالبصل والليمون
aliases: [كفتة مقلية بالمرق الأصفر, Kefta Tagine with Onion and Lemon]
about: الوجه الآخر لطاجين الكفتة، مرقه أصفر حامض من البصل والزعفران بلا طماطم.
course: main
serves: 4
minutes: {prep: 25, cook: 40}
picture: tagine yellow ball
steps:
- do: نعجن اللحم بالبقدونس والبهارات والملح، ونكوّره كرات صغيرة.
  add: [minced-lamb 600 g, parsley 0.5 (مفروم), cumin 1.5 tsp, paprika 1 tsp, cinnamon 0.25 tsp, salt 1 tsp]
  skill: [shape-balls]
- do: نطهو البصل مع زيت الزيتون والزنجبيل والزعفران والملح والماء مغطى 20 دقيقة.
  add: [onion 3 (مفروم ناعمًا), olive-oil 3 tbsp, ground-ginger 1 tsp, saffron pinch, salt 0.25 tsp, water 250 ml]
  timer: 20
  skill: [simmer]
  cue: يذوب البصل.
- do: نضيف الكرات والكزبرة الخضراء ونطهو 20 دقيقة مع قلبها، ثم نضيف عصير الليمون.
  add: [cilantro 0.5 (مفرومة), lemon-juice 3 tbsp]
  timer: 20
  cue: لا أثر للون الوردي داخلها.
