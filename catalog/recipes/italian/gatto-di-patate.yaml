title: غاتو البطاطس النابولي
aliases: [صينية بطاطس مهروسة بالجبن, Gatto di Patate]
about: أخذ اسمه من كلمة غاتو التي جاء بها الطهاة الفرنسيون إلى بلاط نابولي.
course: main
serves: 6
minutes: {prep: 25, cook: 70}
equipment: [فرن]
picture: tray-bake golden
steps:
- do: نسلق البطاطس بقشرها 35 دقيقة، ثم نقشرها ونهرسها.
  add: [potato 1.2 kg, water]
  timer: 35
  skill: [boil, mash]
  cue: تدخلها السكين بسهولة.
- do: نخلطها بالزبدة والحليب والبيض والبارميزان والسلامي البقري والملح.
  add: [butter 50 g, milk 80 ml, egg 2, parmesan 70 g, salami 100 g optional (مكعبات), salt 1 tsp]
- do: نفرد نصفها في صينية مدهونة بالزبدة، ثم الموزاريلا، ثم الباقي، ونرش البقسماط وزيت الزيتون.
  add: [butter 10 g or olive-oil 2 tsp, mozzarella 250 g, breadcrumb 30 g or gluten-free-breadcrumb, olive-oil 1 tbsp]
  skill: [layer]
- do: نخبزها في فرن مسخّن مسبقًا على 190 درجة 35 دقيقة، ونقطعها حين تفتر.
  timer: 35
  skill: [bake]
  cue: تتكون قشرة ذهبية.
