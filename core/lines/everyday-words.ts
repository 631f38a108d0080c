/** The plain words of the remarks that cooks add to an ingredient. None of them names a food or hides one. */

const ARABIC = `
  بضع بضعة عدة نفر نفرات شبه حديث حديثا إبقاء احتفاظ نحتفظ احتفظي يحتفظ مراعاة يراعى تأكد تأكدي تعليمات إرشادات مدون مكتوب عبوة مرتين
  متباعد متقارب تدريجي بالتدريج مباشر مباشرة فورا سريعا ببطء بلطف بعناية برفق خصوصا خاصة غالبا دائما أبدا نهائيا إطلاقا بالضبط تحديدا
  ساقع صاقع مسقع سقعان بارد مثلج دافية حامي غالي فائر يغلي تغلي غليان نار هادئة عالية بخار ميكروويف مايكرويف حمام مائي شمس ظل هواء
  حكاكة مبشرة فرامة مفرمة محضرة مطحنة هاون مهراز مدقة شوكة سكينة مقص مصفاة منخل غربال قماش منديل مناديل فوطة ورقي عجانة مضرب
  كهربائي يدوي ماكينة آلة جهاز قلاية هوائية شواية صاج تنور طاجن بايركس قوالب صواني أكواب كاسات إناء بولة كسرولة طاوة جدر كوكوت
  عصافيري جملي مكعبة مستطيلات أقسام أثلاث شقفة حتت فتافيت حبيبات كريات جوانب حافة قاع قعر منتصف نص وسطها قلبها فوقها تحتها
  بداخلها حول بين خلال أثناء حين عندما لما لين لحد لغاية كي لكي لأن لأنه لأنها حيث بحيث لذلك لكن ولكن بل إنما إذ إذن كان كانت
  يكن تكن كانوا صار يصير تصير أصبح ليست لازم لابد يجب ينبغي شرط يشترط بأس مانع مشكلة عادي يصلح تصلح ينفع تنفع يمشي تقدر تقدري
  تقدرين تقدرو فيك فيكي يمكنكم بإمكانك إمكان ممكنك أنصح ينصح نصيحة أحب بحب نحب يحبون تحبوا بتحب بتحبوا حاب حابين تبغى تبي تبون بدكم
  عايزة عاوزة حبيتو بغيتو رغبتكم رغبتي ذوقي مزاجك كيفك راحتك براحتك اختياركِ متوفره لقيت لقيتي وجدتي عندكِ عندها عنده عندهم
  أنت أنتم نحن احنا حنا هم هن هاد هادي هاي هيدا هذي هذول دي ده دا ديك تلك كذا هكذا كيما بحال كيف شو إيش شي شيء أشياء حاجة حاجات حبتين
  استعملنا استخدمنا استعملته استخدمته استعملتها استخدمتها حطينا حطي نحط حط درت عملت سويت جبت اشتريت اخترت اختاري فضلت زدت قللت نزيد
  زيدي نقصي أضف إضافته إضافتها تضيفي تستخدمي استخدمي استعملي تستعملي تستغني الاستغناء يستغنى عنه عنها عنهم إهمال تجاهل نسيت
  أحسن أطيب ألذ لذيذ طيب بنين رائع جميل حلوة زاكي أسهل سهل أخف أنعم أخشن أكبر أصغر أطول أقصر أكتر أقوى بسيط ضئيل وافر غزارة كثرة قلة
  طبقات جزء أجزاء حصة حصص وجبة كمية كميات مجموع إجمالي ضعف مضاعفة بقية بواقي فائض ناتج مستخرج مأخوذ مصنوع مكون محتوي يحتوي
  أصل أساس أساسي رئيسي تالي سابق أعلاه أدناه مذكور موضح فيديو صورة قناة وصف تعليق صفحة موقع طريقته طريقتها وصفته وصفتها
  رجيم ريجيم حمية أطفال كبار صيام رمضان عيد ضيوف فطور غداء عشاء سحور تسوية سواه استوائه نضجه نضجها هشاشة طراوة قرمشة لمعة لمعان نكهات
  توفير سعر رخيص غالية محلات أسواق سوبرماركت بقالة عطارة عطارين مخبز فران يباع تباع شراء مشترى شركة منتج علامة تجاري تجارية
  طول عرض سماكته قطرها حجمها وزنها عددها لونها لونه طعمها طعمه ريحته شكلها قوامها نوعها نوعه درجتها حرارتها حرارته ثانية ثواني
  فصم طعام عجم صوديوم سكريات كوليسترول ألياف سعرات حرارية حافظة مواد مضافة كافيين ملوحته حدة حرارتها مرارة مرارته بوماضة بوماد مرهم
  تزاد يزاد تنقص ينقص تعدل يعدل تضبط يضبط تضاعف تحذف يحذف تلغى تؤخذ يؤخذ نأخذ خذي يرمى ترمى يستبعد تستبعد يبقى تبقى تظل يظل نبقي
  يحصل تحصل يصل تصل يكفى يلزمك يغطى يملأ تملأ يكمل تكمل يساعد تساعد يمنع تمنع منع تجنب ضمان تسهيل تسريع تحسين تعزيز إكساب امتصاص
  يشرب تشرب يذبل تذبل يطرى تطرى يلين تلين ينشف يجف تجف يسيح تسيح يستوي تستوي يطيب تطيب يتغير يتضاعف يبان يبين يظهر يطلع تطلع
  قياسي حياتي لف شويت كلش هواية وايد واجد برشا خالص أوي غطا غطاء بطل نسمة تموين ولد بنت مكعزل حرة دياري
  أوضة أسبوع شهر سنة موسم صبح مساء ليلا الليلة كاملة متواصل إضافية سلفا قبلها بعدها معاها معاه وياه فيهم عليهم منهم لهم بيها بيه ليها
`;

const ENGLISH = `
  better worse best blacker riper moon moons streaky back middle center centre edge side bottom inside outside whole
  diamond crystal maldon label direction instruction according package packet packaging store shop aisle find found buy
  always never often sometimes really quite pretty rather almost nearly barely fully partially completely thoroughly
  carefully ahead advance beforehand night morning week second time times first last next again once twice still already
  now later immediately right away straight fridge refrigerator freezer microwave oven stove heat fire tap kettle towel
  paper knife grater microplane mortar pestle processor blender mixer sieve mandoline peeler press spoon fingers
  need needs try feel choose pick go goes give gives take takes put let look looks know think recommend suggest
  love enjoy miss change mean means depend depends vary varies help helps ensure sure check watch read click link
  recipe post video photo step tip tips notes original classic traditional authentic simple easy nice lovely great perfect
  delicious tasty favorite ideal important essential necessary fancy cheap decent enough extra spare remaining rest
  heat kick spicier milder sweeter sweetness richness richer texture color colour consistency tang crunch aroma
  thinner thicker finer larger bigger smaller cooler warmer hotter colder softer firmer fresher lighter darker
  combination combo assortment selection version sort option options way case thing something
  anything else etc both neither nor though although however because since through across around along against
  within near by via me us our he she his her their who where why yes ll ve re m d ish x
  pin string boat blossom stalk stalks vein veins tip scrap scraps trimming trimmings beard beards grit dirt sand moisture
  shake shaking squeeze squeezing toss tossing mixing whisking blending dipping sealing glazing thinning wiping lining
  frying searing steaming poaching simmering braising brining curing resting rising proofing chilling freezing storing
  muscle roast grams ounces cups pounds tablespoons teaspoons quantity portion serving batch person people kids adults
`;

export const EVERYDAY_WORDS = `${ARABIC} ${ENGLISH}`;
