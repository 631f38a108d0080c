title: كنافة مصرية بالمكسرات
aliases: [صينية كنافة بالسوداني والزبيب, Egyptian Nut Kunafa]
about: صينية رمضان في البيوت، طبقتان مقرمشتان بالسمن البلدي بينهما مكسرات وقرفة.
course: sweet
labels: [ramadan]
serves: 10
minutes: {prep: 20, cook: 50, wait: 20}
equipment: [فرن, صينية مستديرة]
picture: tray-sweet golden threads
steps:
- do: نغلي السكر والماء وعصير الليمون 10 دقائق ونبرّده.
  add: [sugar 400 g, water 240 ml, lemon-juice 2 tsp]
  timer: 10
  skill: [syrup]
  cue: يغلف الملعقة.
- do: نقطّع الكنافة ونفركها بالسمن المذاب حتى تلمع كل خيوطها.
  add: [kunafa 500 g, ghee 200 g or coconut-oil]
  skill: [rub-in]
- do: نكبس نصفها في الصينية، وننثر الجوز والزبيب والقرفة بعيدًا عن الحواف، ثم نكبس الباقي فوقها.
  add: [walnut 150 g or peanut or sunflower-seed (مجروش), raisin 50 g, cinnamon 1 tsp]
  skill: [layer]
- do: نخبزها في فرن مسخّن مسبقًا على 190 درجة 40 دقيقة.
  timer: 40
  skill: [bake]
  cue: تصير ذهبية غامقة من الجوانب والوجه.
- do: نسقيها بالقطر، ونتركها 20 دقيقة ثم نقلبها.
  wait: 20
