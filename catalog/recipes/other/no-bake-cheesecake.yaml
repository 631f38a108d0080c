title: تشيز كيك بارد بالفراولة
aliases: [تشيز كيك, شيز كيك بدون فرن, No-Bake Cheesecake]
about: يتماسك في الثلاجة بلا فرن ولا بيض.
course: sweet
labels: [classic]
serves: 10
minutes: {prep: 30, cook: 8, wait: 360}
equipment: [خفاقة كهربائية, قالب بحافة تُفتح]
picture: cake pink
steps:
- do: نطحن البسكويت ونخلطه بالزبدة ونكبسه في القالب.
  add: [digestive-biscuit 220 g or gluten-free-biscuit, butter 100 g (مذابة)]
- do: نخفق الجبن مع السكر البودرة وعصير الليمون والفانيليا.
  add: [cream-cheese 500 g, powdered-sugar 120 g, lemon-juice 1 tbsp, vanilla 1 tsp]
- do: نخفق الكريمة الباردة حتى تقف، ونقلّبها في الجبن ونسوّيه فوق القاعدة.
  add: [whipping-cream 300 ml]
  skill: [whip-cream, fold]
- do: نبرّده 6 ساعات.
  wait: 360
- do: نطبخ الفراولة مع السكر والنشا 8 دقائق، ونغطيه بها بعد أن تبرد.
  add: [strawberry 300 g, sugar 50 g, cornstarch 2 tsp]
  timer: 8
  cue: تثخن عصارتها وتلمع.
